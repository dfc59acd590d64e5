export const planning = {
    unknownTimeZone: 'Choose a time zone by its city, such as Europe/London.',
    tagNotHex: 'A tag UID has only the digits 0 to 9 and the letters A to F.',
    tagLength: 'A tag UID has 8, 14, 16 or 20 digits and letters.',
    tagRandom:
        'This tag gives a new UID at each reading, as phones and bank cards do. Use another tag.',
    tagInUse: 'This tag already belongs to “{{checkpoint}}” at {{site}}.',
    tagNeeded: 'Scan the tag, or type its UID.',
    referencePhotoNeeded: 'Take a reference photo.',
    methodNeeded: 'Choose at least one way to prove a visit.',
    checkpointGone:
        'One of these checkpoints is not at this site. It may have been deleted.',
    planStaysAtSite: 'A plan stays at its site. Make a new plan for another.',
    timesPassed: 'Every round on this date would already be over.',
    notCoordinates: 'Enter latitude, then longitude, such as 51.5074, -0.0218.',
    linkWithoutCoordinates:
        'This link holds no coordinates: a short link never does. Open it, then copy the coordinates or the full address.',
    coordinatesAmbiguous:
        'It is unclear which comma separates the two numbers. Put a space between them.',
    oneCoordinate: 'This is one number. Enter both latitude and longitude.',
    coordinateSignAndLetter:
        'Use a minus sign or a compass letter on a number, not both.',
    coordinatesOnOneAxis:
        'One number must be north or south, and the other east or west.',
    latitudeOutOfRange:
        'Latitude runs from -90 to 90. Check that it comes first.',
    longitudeOutOfRange: 'Longitude runs from -180 to 180.',
    notATime: 'Enter a time, such as 22:00 or 10 pm.',
    timeMinutesAmbiguous: 'Give the minutes as two digits, such as 05 or 50.',
    notADate: 'Enter a date, such as 2027-01-31.',
    notMinutes: 'Enter minutes, such as 45, or hours, such as 1 h 30.',
} as const
