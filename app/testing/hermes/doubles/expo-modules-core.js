export { Platform } from 'react-native';

export const requireNativeModule = () => ({});
export const UnavailabilityError = Error;
export const uuid = {};
