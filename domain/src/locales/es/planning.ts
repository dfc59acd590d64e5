import type { planning as english } from '../en/planning.ts'
import type { Translated } from '../languages.ts'

export const planning: Translated<typeof english> = {
    unknownTimeZone:
        'Elige una zona horaria por su ciudad, como Europe/Madrid.',
    tagNotHex: 'Un UID solo tiene cifras del 0 al 9 y letras de la A a la F.',
    tagLength: 'Un UID tiene 8, 14, 16 o 20 cifras y letras.',
    tagRandom:
        'Esta etiqueta da un UID nuevo en cada lectura, como los teléfonos y las tarjetas bancarias. Usa otra.',
    tagInUse: 'Esta etiqueta ya pertenece a «{{checkpoint}}», en {{site}}.',
    tagNeeded: 'Lee la etiqueta o escribe su UID.',
    referencePhotoNeeded: 'Haz una foto de referencia.',
    methodNeeded: 'Elige al menos una forma de probar la visita.',
    checkpointGone:
        'Uno de estos puntos no está en este recinto. Puede que se haya eliminado.',
    planStaysAtSite: 'Un plan no cambia de recinto. Crea uno nuevo para otro.',
    timesPassed: 'Todas las rondas de esta fecha ya habrían terminado.',
    notCoordinates:
        'Escribe la latitud y después la longitud, como 40.4168, -3.7038.',
    linkWithoutCoordinates:
        'Este enlace no contiene coordenadas: los enlaces cortos nunca las llevan. Ábrelo y copia las coordenadas o la dirección completa.',
    coordinatesAmbiguous:
        'No está claro qué coma separa los dos números. Pon un espacio entre ellos.',
    oneCoordinate: 'Esto es un solo número. Escribe la latitud y la longitud.',
    coordinateSignAndLetter:
        'Usa en cada número el signo menos o un punto cardinal, no los dos.',
    coordinatesOnOneAxis:
        'Un número debe ser norte o sur, y el otro este u oeste.',
    latitudeOutOfRange: 'La latitud va de -90 a 90. Comprueba que va primero.',
    longitudeOutOfRange: 'La longitud va de -180 a 180.',
    notATime: 'Escribe una hora, como 22:00.',
    timeMinutesAmbiguous: 'Escribe los minutos con dos cifras, como 05 o 50.',
    notADate: 'Escribe una fecha, como 2027-01-31.',
    notMinutes: 'Escribe minutos, como 45, u horas, como 1 h 30.',
}
