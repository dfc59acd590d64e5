export const update = {
    ready: 'A new version of Wardline is ready.',
    reload: 'Reload',
    needed: 'Update Wardline.',
    outdated: 'This version cannot show everything.',
    unreadable: 'This version of Wardline cannot show this. Update it.',
    notFetched: 'This page could not be loaded',
    notFetchedHint: 'Check the connection, and try again.',
    replacedHint:
        'Wardline has been updated. Reload to open this page. The desk works on until you do.',
} as const
