// The library holds every country's numbering plan, so a browser loads this module only once it shows a number.
import {
    type CountryCode,
    isSupportedCountry,
    parsePhoneNumberFromString,
} from 'libphonenumber-js'

/** A number with a country code, without any trunk prefix. Null where that country has no number of its length. */
export function parseInternationalNumber(number: string): string | null {
    const parsed = parsePhoneNumberFromString(number)
    return parsed?.isPossible() ? parsed.number : null
}

function formatNational(number: string, country: CountryCode): string | null {
    const parsed = parsePhoneNumberFromString(number, country)
    const grouped = parsed?.isPossible() && parsed.formatNational()
    // The country is a guess, so it may add spaces but never a digit.
    return grouped && grouped.replace(/\D/g, '') === number ? grouped : null
}

export interface CountryHints {
    readonly emergencyNumber: string
    /** The device's, such as GB. */
    readonly region: string | null
}

/** In groups, for reading aloud. One with no country code follows the first hinted country that it fits, or else goes in threes. */
export function formatPhoneNumber(
    number: string,
    { emergencyNumber, region }: CountryHints,
): string {
    const international = parsePhoneNumberFromString(number)
    if (international?.number === number)
        return international.formatInternational()
    const national = [
        parsePhoneNumberFromString(emergencyNumber)?.country,
        region,
    ]
        .map((country) =>
            country && isSupportedCountry(country)
                ? formatNational(number, country)
                : null,
        )
        .find(Boolean)
    return national ?? number.replace(/\d{3}(?=\d{2})/g, '$& ')
}
