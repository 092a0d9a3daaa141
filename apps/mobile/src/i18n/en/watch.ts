export const watch = {
  onWatch: 'On watch',
  status: {
    unsupported: 'A watch needs the Vireo app on a phone. Your choice is kept with this phrase.',
    none: 'No watch is paired. Chosen phrases go to it once you pair one.',
    noApp: 'A watch is paired. Install Vireo on it to see chosen phrases there.',
    away: 'The watch is out of reach. Open Vireo with the watch nearby to update it.',
    ready: 'Your watch is paired. Chosen phrases appear under its emergency card.',
    failed: 'The watch could not be updated. Vireo tries again each time you open it.',
    full: 'The watch is full, so some chosen phrases are not on it. Turn a few off to make room.',
  },
} as const;
