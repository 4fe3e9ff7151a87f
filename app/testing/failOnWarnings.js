// A warning is a fault in the app or in a stand-in. It fails the test afterwards, as React would swallow a throw.
const { format } = require('node:util');

const TOASTS = 'react-native-toast-notifications';

/** The one that is expected, since only a release of that library can end it. */
const isToastsDeprecation = ({ message, stack }) =>
  message.startsWith('SafeAreaView has been deprecated') && stack.includes(TOASTS);

const warnings = [];

for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (...parts) => {
    const warning = new Error(format(...parts));
    if (isToastsDeprecation(warning)) return;
    warnings.push(warning.message);
    print(...parts);
  };
}

function failIfWarned() {
  if (warnings.length > 0) throw new Error(`Unexpected warnings on the console:\n${warnings.splice(0).join('\n')}`);
}

afterEach(failIfWarned);
afterAll(failIfWarned);
