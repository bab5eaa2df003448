export const RawStoreScreen = () => null;
