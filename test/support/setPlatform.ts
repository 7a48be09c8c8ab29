import { Platform } from 'react-native';

export function setPlatform(operatingSystem, apiLevel = 34) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
