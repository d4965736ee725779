import {configure} from '@testing-library/react-native';

// The 1 s default is too short for a whole screen on a loaded CI machine.
configure({asyncUtilTimeout: 10_000});
