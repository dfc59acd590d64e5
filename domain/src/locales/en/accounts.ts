export const accounts = {
    twoPhoneNumbers:
        'Only one number can be dialled. Enter it without a slash.',
    impossiblePhoneNumber:
        '{{number}} cannot be dialled. Check its country code and how many digits it has.',
    notAPhoneNumber:
        'Enter one phone number in digits, such as +44 20 7946 0999.',
    notACode: 'Enter the 8 digits from the e-mail.',
    wrongCode: 'That code is not right. Tries left: {{left}}.',
    codeSpent: 'This code no longer works. Ask for a new one.',
    tooManyCodes:
        'Too many codes were asked for. Try again in {{minutes}} min, or use a passkey.',
    mailUndelivered:
        'The code could not be sent: the mail server did not take it. Check the address and try again shortly, or use a passkey.',
    passkeyRefused:
        'This passkey was not accepted. Sign in with an e-mailed code instead.',
    passkeyNotAdded:
        'The passkey could not be checked, so it was not added. Try again.',
    tooManyPasskeys: 'You can keep {{max}} passkeys. Remove one first.',
    alreadyColleague: '{{name}} already has this address.',
    deactivatedColleague:
        '{{name}} has this address and is deactivated. Reactivate them instead.',
    addressElsewhere:
        'This address is in use in another organisation. It must be deactivated there first.',
    alreadyJoined:
        '{{name}} has signed in with their address, so it can no longer be changed.',
    userDeactivated: '{{name}} is deactivated. Reactivate them first.',
    walksNoRounds: '{{name}} is not a patroller.',
    lastAdmin:
        '{{name}} is the only administrator who has signed in. Another administrator must sign in first.',
    somethingLive:
        '{{name}} has a round in progress or an unresolved emergency. Confirm to deactivate them anyway.',
    roleWhileLive:
        '{{name}} has a round in progress or an unresolved emergency. Change the role once it is over.',
} as const
