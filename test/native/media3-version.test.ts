import { listMatches, readText, ROOT_DIRECTORY } from './native-projects';

function listMedia3Versions(projectPath) {
  const buildScript = readText(ROOT_DIRECTORY, projectPath, 'android/build.gradle');
  return listMatches(buildScript, /def androidxMedia3Version = "([\d.]+)"/g);
}

test.each(['expo-video', 'expo-audio'])('uses the Media3 version of %s', (packageName) => {
  const [ownVersion] = listMedia3Versions('modules/media');

  expect(listMedia3Versions(`node_modules/${packageName}`)).toEqual([ownVersion]);
});
