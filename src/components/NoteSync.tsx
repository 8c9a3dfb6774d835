export const NoteSync = () => null;
