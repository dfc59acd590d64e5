export const reports = {
    rangeReversed: 'The range must end after it starts.',
    rangeTooLong:
        'A report covers at most {{days}} days. Choose a shorter range.',
} as const
