/** How every erasure is put to an admin. */
export const ERASURE = {
  consequence: 'The name, company, contact details, card and signature are removed for good. The times are kept.',
  action: 'Erase for good',
};
