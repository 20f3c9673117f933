module.exports = {
  dependencies: {
    // iOS has a system QR scanner, and this package would add ML Kit to the app.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
