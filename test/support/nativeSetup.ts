jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-audio', () => {
  const player = {
    playing: false,
    play: () => Object.assign(player, { playing: true }),
    pause() {
      player.playing = false;
    },
  };
  return { useAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});
