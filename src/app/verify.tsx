export { VerifyScreen as default } from '../screens/verify/verify-screen';
