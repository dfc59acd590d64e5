export const calls = {
    roles: {
        police: 'Police',
        fire: 'Fire service',
        ambulance: 'Ambulance',
        key_holder: 'Key holder',
        site_manager: 'Site manager',
        maintenance: 'Maintenance',
        other: 'Other contact',
        supervisor: 'Supervisor on call',
        patroller: 'Patroller',
    },
    log: {
        dialled: '{{callee}} dialled by {{name}}',
    },
} as const
