/** The label and keyboard of each field of a stop, for its own form and for a pasted row alike. */
export const CONTACT_INPUTS = {
  contactName: { label: 'Contact name', autoCapitalize: 'words', autoCorrect: false },
  contactPhone: { label: 'Contact phone', inputMode: 'tel', placeholder: '8123 4567' },
  unit: {
    label: 'Unit (optional)',
    placeholder: '#12-345',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  note: {
    label: 'Note for the driver (optional)',
    placeholder: 'Loading bay, gate code, what to say',
    multiline: true,
  },
} as const;
