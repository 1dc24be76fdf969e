export const cameraText = {
  askTitle: 'Use the camera',
  allow: 'Allow camera',
  deniedTitle: 'Camera access is off',
  openSettings: 'Open settings',
  browserSteps:
    'Select the icon to the left of the address bar, set Camera to Allow, then reload this page.',
  brokenTitle: 'The camera did not start',
  broken: 'This device may have none, or another app may be using it.',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
};
