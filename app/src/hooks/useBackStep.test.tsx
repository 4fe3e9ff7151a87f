import { render } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { LockedContext } from './LockedContext';
import { useBackStep } from './useBackStep';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

test('Android’s Back goes to the step that began last, to none behind the lock, and then to the system', () => {
  const heard = [];
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => heard.push('system'));
  function Steps({ open }) {
    useBackStep(open.includes('sheet') ? () => heard.push('sheet') : null);
    useBackStep(open.includes('screen') ? () => heard.push('screen') : null);
    return null;
  }
  const { rerender } = render(<Steps open="" />);

  for (const open of ['screen', 'screen sheet', 'screen sheet', 'screen sheet lock', 'screen', '']) {
    rerender(
      <LockedContext value={open.includes('lock')}>
        <Steps open={open} />
      </LockedContext>,
    );
    DeviceEventEmitter.emit('hardwareBackPress');
  }

  expect(heard).toEqual(['screen', 'sheet', 'sheet', 'screen', 'system']);
});
