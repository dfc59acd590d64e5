import { spanish } from './locales/es'

function listTexts(node: object | string): string[] {
    return typeof node === 'string'
        ? [node]
        : Object.values(node).flatMap(listTexts)
}

test.each([
    ['teléfono', /móvil/i],
    ['en vivo', /en directo/i],
    ['enviar', /sincroniz/i],
    ['Hecho', /^Listo$/],
    ['hacer una foto', /foto tomada|sin tomar|^Tomada$/i],
    // An operator who acknowledges has not promised that help is coming.
    ['atender', /ayuda confirmada|confirmado tu SOS/i],
    // To a security firm, "seguridad" means intruders.
    ['riesgo de accidente', /riesgo de seguridad/i],
    // "La central" is the service. One operator's screen is a "puesto".
    ['puesto', /centrales|(esta|ninguna|otra|\}\}) central/i],
    // "Abrir" is what every screen says for viewing something.
    [
        'declarar una emergencia',
        /(abrir|abre|abrió|abierto) (una |esta )?emergencia|abierta por/i,
    ],
])('Spanish says “%s”, and has no second word for it', (_, others) => {
    expect(listTexts(spanish).filter((text) => others.test(text))).toEqual([])
})
