export const reports = {
    rangeReversed: 'The range must end after it starts.',
    rangeTooLong: 'A range can be at most {{days}} days. Choose a shorter one.',
    tooManyPhotos:
        'This PDF would hold more than {{limit, number}} photos. Choose a shorter range, one site or one patroller.',
    tooManyRows:
        'This export would hold more than {{limit, number}} rows. Choose a shorter range, one site or one patroller.',
} as const
