export { CloudScreen as default } from '../../screens/cloud/cloud-screen';
