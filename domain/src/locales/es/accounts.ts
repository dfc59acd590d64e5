import type { accounts as english } from '../en/accounts.ts'
import type { Translated } from '../languages.ts'

export const accounts: Translated<typeof english> = {
    twoPhoneNumbers: 'Solo se puede marcar un número. Escríbelo sin barra.',
    impossiblePhoneNumber:
        'No se puede marcar {{number}}. Revisa el prefijo del país y cuántas cifras tiene.',
    notAPhoneNumber:
        'Escribe un solo teléfono en cifras, como +34 912 345 678.',
    notACode: 'Escribe las 8 cifras del correo.',
    wrongCode: 'Ese código no es correcto. Intentos restantes: {{left}}.',
    codeSpent: 'Este código ya no sirve. Pide uno nuevo.',
    tooManyCodes:
        'Se han pedido demasiados códigos. Prueba dentro de {{minutes}} min o usa una llave de acceso.',
    mailUndelivered:
        'No se pudo enviar el código: el servidor de correo no lo aceptó. Revisa la dirección y prueba en un momento, o usa una llave de acceso.',
    passkeyRefused:
        'No se aceptó esta llave de acceso. Inicia sesión con un código por correo.',
    passkeyNotAdded:
        'No se pudo comprobar la llave de acceso, así que no se añadió. Vuelve a intentarlo.',
    tooManyPasskeys:
        'Puedes guardar {{max}} llaves de acceso. Quita una primero.',
    alreadyColleague: '{{name}} ya tiene esta dirección.',
    deactivatedColleague:
        'Esta dirección es de {{name}}, cuya cuenta está desactivada. Reactívala.',
    addressElsewhere:
        'Esta dirección se usa en otra organización. Primero deben desactivarla allí.',
    alreadyJoined:
        '{{name}} ya ha entrado con su dirección, así que no se puede cambiar.',
    userDeactivated:
        'La cuenta de {{name}} está desactivada. Reactívala primero.',
    walksNoRounds: '{{name}} no es vigilante.',
    lastAdmin:
        'De quienes administran, solo {{name}} ha iniciado sesión. Antes debe entrar otro administrador.',
    somethingLive:
        '{{name}} tiene una ronda en curso o una emergencia sin resolver. Confirma para desactivar su cuenta de todos modos.',
    roleWhileLive:
        '{{name}} tiene una ronda en curso o una emergencia sin resolver. Cambia el rol cuando termine.',
}
