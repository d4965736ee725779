import {cleanupAsync, configure} from '@testing-library/react-native';

// The 1 s default is too short for a whole screen on a loaded CI machine.
configure({asyncUtilTimeout: 10_000});

// The library's own cleanup first yields to the event loop, where a response
// could update the app outside act().
afterEach(cleanupAsync);
