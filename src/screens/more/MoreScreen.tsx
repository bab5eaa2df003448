export const MoreScreen = () => null;
