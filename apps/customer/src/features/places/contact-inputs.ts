/** The label and keyboard of each field of a stop, for its own form and for a pasted row alike. */
export const CONTACT_INPUTS = {
  contactName: { label: 'Contact name', autoCapitalize: 'words', autoCorrect: false },
  contactPhone: { label: 'Contact phone', inputMode: 'tel', placeholder: '8123 4567' },
  unit: {
    label: 'Unit (optional)',
    placeholder: '#12-345, Level 3, Ward 82',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
  note: {
    label: 'Note for the driver (optional)',
    placeholder: 'Loading bay, gate code, what to say',
    multiline: true,
  },
  window: {
    label: 'Delivery window (optional)',
    placeholder: '10-12, 2-4pm or before 11.30',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  item: { label: 'What to hand over (optional)', placeholder: '2 cakes' },
  reference: {
    label: 'Your reference (optional)',
    placeholder: 'An order number',
    autoCorrect: false,
  },
} as const;
