export const conflict = {
    title: 'Changed while you were editing',
    hint: 'Nothing of yours is saved yet. Choose what to keep, and your other changes are saved with it.',
    yours: 'Yours',
    theirs: 'Saved meanwhile',
    none: 'None',
    role: '{{name}}’s role was changed meanwhile, and is now {{role}}. Confirm again to replace it.',
} as const
