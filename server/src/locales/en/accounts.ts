export const accounts = {
    code: {
        subject: 'Your Wardline sign-in code',
        text: 'Enter this code to sign in to Wardline:\n\n{{code}}\n\nIt works once, for {{minutes}} minutes. Nobody from Wardline or your organisation will ever ask you for it.\n\nIf you did not ask for a code, you can ignore this e-mail.',
    },
    invitation: {
        subject: 'Join {{organisation}} on Wardline',
        text: 'Hello {{name}},\n\n{{organisation}} uses Wardline to plan and monitor patrol rounds. {{duty}}\n\nSign in with {{email}} in the Wardline app, or here:\n\n{{link}}\n\nThere is no password: we e-mail you a code when you sign in.',
    },
    duties: {
        patroller:
            'You have been added as a patroller: your rounds appear in the app on your phone.',
        operator:
            'You have been added as an operator: you follow rounds and answer alerts at the desk.',
        admin: 'You have been added as an administrator: you set up sites, checkpoints, plans and people.',
    },
} as const
