import { alertLog } from '@wardline/domain/locales/en/alertLog'

export const calls = {
    roles: alertLog.calleeRoles,
    title: 'Call',
    none: 'No contacts yet. An administrator can add them to a site, and a supervisor to the organisation.',
    noSite: 'The site is not known, so its contacts cannot be shown.',
    dialledBy: 'Dialled {{time}} by {{name}}',
    dialledByYou: 'Dialled {{time}} by you',
    contacts: {
        title: 'Contacts',
        hint: 'Up to {{max}}. The desk dials them from any alert at this site.',
        none: 'None yet. Add whom the desk should call, such as the key holder.',
        add: 'Add a contact',
        edit: 'Edit the contact',
        remove: 'Remove {{contact}}',
        role: 'Role',
        name: 'Name (optional)',
        done: 'Done',
    },
    supervisor: {
        name: 'Supervisor’s name',
        phone: 'Supervisor’s phone',
        phoneHint: 'The desk can dial it from any alert.',
        email: 'Supervisor’s e-mail',
        emailHint:
            '“Notify supervisor” sends an alert’s facts here. Its link needs an operator’s or administrator’s account.',
        notify: 'Notify supervisor',
        queued: 'Sending the e-mail. The log will say how it went.',
        notNotified: 'The supervisor was not notified. {{reason}}',
    },
} as const
