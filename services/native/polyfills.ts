// Expo's runtime installs URL and TextDecoder, which other modules use while they load.
import 'expo';
import './textDecoderPolyfill';
