import { render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { createRef } from 'react';
import { ReportFrame } from './ReportFrame';
import type { Printable } from './ReportFrameProps';

jest.mock('../../components/primitives/Icon', () => ({ Icon: () => null }));

test('the report goes to the system’s print preview on A4, and closing that is no failure', async () => {
  const frame = createRef<Printable>();
  render(<ReportFrame ref={frame} html="<h1>Fremantle</h1>" dates={{ from: '2026-07-28', to: '2026-10-28' }} />);
  expect(screen.getByText(/Tuesday 28 July 2026 to Wednesday 28 October 2026/)).toBeTruthy();

  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await frame.current!.print();
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<h1>Fremantle</h1>', width: 595 }));

  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing is not available'));
  await expect(frame.current!.print()).rejects.toThrow('Printing is not available');
});
