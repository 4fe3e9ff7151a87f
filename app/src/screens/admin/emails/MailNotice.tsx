import type { ReactElement } from 'react';
import type { MailStatus } from '@storelog/domain/wire/emails';
import { counted, countText } from '@storelog/domain/wording';
import { IconButton } from '../../../components/primitives/IconButton';
import { useMailStatusQuery, useRetryEmailsMutation } from '../../../state/office/emailsApi';
import { Banner } from '../../home/Banner';

function troubleText(status: Exclude<MailStatus, { state: 'working' }>): string {
  switch (status.state) {
    case 'not_set_up':
      return 'Email is not set up, so nobody gets alerts. Ask whoever runs the server to set SMTP_URL.';
    case 'failing':
      return `Email is failing, with ${counted(status.waiting, 'email')} waiting. ${status.reason}`;
    case 'refusing': {
      const others = status.total - status.addresses.length;
      const named = status.addresses.join(', ') + (others > 0 ? ` and ${countText(others)} more` : '');
      return `The mail server refuses email to ${named}. Check ${status.total === 1 ? 'that address' : 'those addresses'}.`;
    }
  }
}

/** Head office's one word on email. It goes by itself when mail works. */
export function MailNotice(): ReactElement | null {
  const { data: status } = useMailStatusQuery();
  const [retry, { isLoading }] = useRetryEmailsMutation();
  if (!status || status.state === 'working') return null;
  return (
    <Banner tone="fault" icon="unsubscribe" text={troubleText(status)}>
      {status.state !== 'not_set_up' && (
        <IconButton icon="refresh" label="Try now" disabled={isLoading} onPress={() => void retry()} />
      )}
    </Banner>
  );
}
