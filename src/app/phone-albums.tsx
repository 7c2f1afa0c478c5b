export { PhoneAlbumsScreen as default } from '../screens/phone-albums/phone-albums-screen';
