export const welfare = {
    ok: 'I am OK',
    check: {
        title: 'Welfare check',
        question: 'Are you OK?',
        reasons: {
            inactivity: 'No movement was seen for {{minutes}} minutes.',
            desk: '{{operator}} is asking from the desk.',
            timer: 'Your safety timer has run out.',
        },
        otherwise: 'With no answer, the desk is called for you.',
        uncounted: 'The countdown starts once the desk is reached.',
    },
    timer: {
        title: 'Safety timer',
        intro: 'Set it before something risky. If it runs out and you do not answer, the desk is called for you.',
        running:
            'When it runs out, this phone asks “Are you OK?”. With no answer in 2 minutes, the desk is called for you.',
        usual: 'Usual lengths',
        length: '{{minutes}} min',
        minutes: 'Minutes',
        minutesHint: 'From {{min}} to {{max}}.',
        note: 'What you are about to do',
        noteHint: 'Say where, so that help can find you.',
        withPosition: 'Your position is sent once, with the timer.',
        noPosition:
            'This phone has no position. Say where you are in the note.',
        arm: 'Start the timer',
        extend: 'Add {{minutes}} min',
        left: 'Safety timer: {{minutes}} min left',
        states: {
            armed: 'Armed. It rings even if your phone goes off.',
            armTimer: 'Not armed yet. The desk does not know about it.',
            extendTimer:
                'The added time is not sent yet. The desk still has the earlier end.',
            answerCheck:
                'Your “I am OK” is not sent yet. Find a signal, or the desk may be called for you.',
        },
    },
    signOut: {
        title: 'End your safety timer?',
        text: 'It keeps running after you sign out. This phone will not ask if you are OK, and the desk will be called when it runs out.',
        end: 'End it and sign out',
        leave: 'Leave it running',
        notEnded:
            'The desk cannot be reached, so the timer is still running. Trying again.',
    },
    desk: {
        intro: 'Ask a patroller if they are OK, or raise an emergency for one who has phoned. No answer in 2 minutes is an emergency.',
        search: 'Find a patroller',
        nobody: 'No patroller found',
        nobodyHint: 'Active patrollers are listed here by name.',
        list: 'Timers and welfare checks',
        all: 'See all {{count}}',
        of: 'Welfare of {{name}}',
        ask: 'Ask if OK',
        stages: {
            running: 'Safety timer running',
            sent: 'Reaching the phone',
            asking: 'Asking “Are you OK?”',
            unreachable: 'Could not be asked',
            not_asked: 'Could not be asked',
            ok: 'Answered “I am OK”',
            unanswered: 'No answer in time',
            withdrawn: 'No longer asked',
        },
        reasons: {
            inactivity: 'No sign of life for {{minutes}} min',
            desk: 'Check by {{operator}}',
            timer: 'Set for {{minutes}} min',
        },
    },
    setting: {
        label: 'Welfare check after (minutes)',
        hint: 'A patroller on a round with no step, message or movement for this long is asked “Are you OK?”. From {{min}} to {{max}}, or empty to turn it off.',
    },
} as const
