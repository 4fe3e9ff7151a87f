import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DIGEST_TIME } from '@storelog/domain/attention/alerts';
import type { Admin } from '@storelog/domain/wire/admins';
import { FormSelect } from '../../../components/forms/FormSelect';
import { Txt } from '../../../components/primitives/Txt';
import { useEditAdminMutation } from '../../../state/office/adminsApi';
import { AdminForm } from '../AdminForm';
import { timeZoneOptions } from '../stores/timeZones';
import { EmailSwitch } from './EmailSwitch';

interface EmailsFormProps {
  admin: Admin;
}

export function EmailsForm({ admin }: EmailsFormProps): ReactElement {
  const [edit] = useEditAdminMutation();
  const form = useForm<Admin>({ defaultValues: admin });
  const { control } = form;
  const zones = useMemo(() => timeZoneOptions(admin.timeZone), [admin]);

  /** A zone that was not touched goes on following the stores. */
  function save({ email, alerts, digest, timeZone }: Admin, touched: string[]): Promise<Admin> {
    return edit({ email, changes: { alerts, digest, ...(touched.includes('timeZone') && { timeZone }) } }).unwrap();
  }

  return (
    <AdminForm title="My emails" form={form} save={save}>
      <Txt tone="muted">{`These go to ${admin.email}. Each admin chooses their own.`}</Txt>
      <EmailSwitch
        control={control}
        name="alerts"
        title="Urgent alerts"
        detail="At once, when a unit stays unsafe, is not rechecked or is out of order."
      />
      <EmailSwitch
        control={control}
        name="digest"
        title="Morning digest"
        detail={`At ${DIGEST_TIME}, if anything needs attention: yesterday’s totals and the worst items.`}
      />
      <FormSelect control={control} name="timeZone" label="Time zone of the digest" options={zones} search />
    </AdminForm>
  );
}
