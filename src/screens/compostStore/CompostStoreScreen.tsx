export const CompostStoreScreen = () => null;
