// Headless Chromium stops running idle callbacks after a wheel event, and lists then stop growing.
// Without the function, react-native-web uses a timer. This module must load before it.
Reflect.deleteProperty(window, 'requestIdleCallback');
