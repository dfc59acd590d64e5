export const cutOff = {
    signed_out: {
        brief: 'Patroller signed out',
        notice: '{{name}} is signed out on their phone. It sends no position and gets no messages.',
    },
    deactivated: {
        brief: 'Patroller deactivated',
        notice: '{{name}} has been deactivated, so their phone sends no position and gets no messages.',
    },
} as const
