export const share = {
  copy: 'Copy to the clipboard',
  copied: 'Copied to the clipboard.',
  mail: 'Send by e-mail',
  fileFailed: 'The file could not be shared. Check that the device has free space, and try again.',
  textFailed: 'The text could not be shared. Try again.',
} as const;
