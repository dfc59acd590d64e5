export {
    millisecondsInDay as DAY,
    millisecondsInHour as HOUR,
    millisecondsInMinute as MINUTE,
    millisecondsInSecond as SECOND,
} from 'date-fns/constants'

/** The time in milliseconds since 1970, handed in wherever it is needed. */
export interface Clock {
    readonly now: () => number
}
