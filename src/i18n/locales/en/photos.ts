export const photos = {
    take: 'Take photo',
    add: 'Add photo',
    numbered: 'Photo {{number}}',
    remove: 'Remove photo {{number}}',
    enlarge: 'Enlarge: {{label}}',
    closePhoto: 'Close the photo',
    closeCamera: 'Close the camera',
    reference: 'Reference',
    referenceOf: 'Reference photo of {{subject}}',
    notLoaded: 'The photo could not be loaded',
    notLoadedHint: 'Check the connection. It appears as soon as it can.',
    notTaken: 'The photo could not be taken. Try again.',
    denied: 'Wardline may not use the camera',
    deniedHint:
        'Photos must be taken in the app. Allow the camera in settings.',
    deniedInBrowser:
        'Allow the camera in this site’s settings, beside the browser’s address bar.',
    missing: 'No camera was found',
    missingHint:
        'Photos must be taken in the app. Connect a camera, or use Wardline on a phone.',
    unavailable: 'The camera did not start',
    unavailableHint: 'Close any other app that is using it, and try again.',
    openSettings: 'Open settings',
} as const
