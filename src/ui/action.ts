/** Something that the user can do, shown as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}
