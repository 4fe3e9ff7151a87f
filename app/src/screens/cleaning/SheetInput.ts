/** Tells the sheet to rise above the keyboard. */
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
