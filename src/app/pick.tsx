export { PickerScreen as default } from '../screens/picker/picker-screen';
