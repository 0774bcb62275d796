import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a Google address. Our own requests tell whether the server answers.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls back when the network comes or goes, as a prompt to try the server. */
export const onConnectionChange = (listener: () => void): (() => void) =>
  NetInfo.addEventListener(() => listener());
