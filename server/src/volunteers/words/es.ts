// Model-written, and not yet read by a native speaker.
import { countOf, LIMITS } from '@bunting/core';
import type { Catalog } from './en';

export const es: Catalog = {
  languageName: 'Español',
  scanToHelp: 'Escanee el código y elija un turno',
  privacy: 'Solo los organizadores ven sus datos.',

  event: {
    needsYourHelp: (group) => `${group} necesita su ayuda`,
    about: 'Acerca de este evento',
    pickSpots: 'Elija sus turnos',
    placesLeft: (places) => countOf(places, 'lugar libre', 'lugares libres'),
    full: 'Lleno',
    started: 'Ya empezó',
    hideFull: 'Ocultar turnos llenos',
    onePicked: '1 turno elegido',
    manyPicked: '# turnos elegidos',
    overlap: 'Algunos de sus turnos coinciden.',
    continue: 'Continuar',
  },

  states: {
    closed: { title: 'Las inscripciones están cerradas.', text: 'Si ya se inscribió, conserva su lugar.' },
    full: {
      title: 'Todos los turnos están llenos',
      text: '¡Gracias! Puede que se libere un lugar; vuelva más tarde.',
    },
    empty: { title: 'Todavía no hay turnos', text: 'Los organizadores siguen planeando. Vuelva pronto.' },
    started: {
      title: 'Todos los turnos ya empezaron',
      text: 'Si aún puede ayudar, hable con un organizador en el evento.',
    },
    over: { title: 'Este evento ya terminó', text: 'Gracias a todas las personas que ayudaron.' },
  },

  problems: {
    unknownLink: {
      title: 'No encontramos esta página',
      text: 'Puede que el enlace esté incompleto o ya no sirva. Use el más reciente que recibió o pregunte a los organizadores.',
    },
    tooBusy: {
      title: 'Hay mucha gente inscribiéndose',
      text: `Su red envió más de ${countOf(LIMITS.publicPosts.max, 'formulario')} en ${LIMITS.publicPosts.minutes} minutos. No se cambió nada. Regrese e inténtelo de nuevo en unos minutos.`,
    },
    unreadable: {
      title: 'No pudimos leer los datos',
      text: 'No se cambió nada. Regrese, acorte los textos largos e inténtelo de nuevo.',
    },
    broken: { title: 'Tuvimos un problema', text: 'Regrese e inténtelo de nuevo en un minuto.' },
  },

  form: {
    title: 'Sus datos',
    name: 'Nombre',
    email: 'Correo electrónico',
    phone: 'Teléfono (opcional)',
    comment: 'Nota (opcional)',
    places: '¿Cuántas personas vienen?',
    submit: 'Inscribirme',
  },

  faults: {
    summary: 'Todavía no se reservó nada',
    lookBelow: 'Revise los mensajes de abajo.',
    noSpot: 'Elija al menos un turno.',
    unknownSpot: 'Un turno que eligió ya no se ofrece. Elija de nuevo.',
    name: 'Escriba su nombre.',
    email: 'Escriba un correo como nombre@example.org.',
    places: `Elija de 1 a ${LIMITS.partySize} personas.`,
    tooLong: (max) => `Use ${max} caracteres como máximo.`,
    unreadable: 'Hay un carácter oculto. Vuelva a escribirlo.',
  },

  refusals: {
    spot_full: {
      title: (left) =>
        ['Este turno se acaba de llenar', 'Solo queda un lugar en este turno'][left] ??
        `Solo quedan ${left} lugares en este turno`,
      next: 'Todavía no se reservó nada. Elija otro horario o inscríbase en los demás.',
    },
    spot_started: {
      title: () => 'Este turno ya empezó',
      next: 'Todavía no se reservó nada. Elija un horario posterior o inscríbase en los demás.',
    },
    already_signed_up: {
      title: () => 'Este correo ya está inscrito',
      next: 'No se reservó nada nuevo, porque este correo ya tiene uno de los turnos que eligió. Si tocó dos veces, todo está en orden.',
    },
    signups_closed: { title: () => 'Las inscripciones están cerradas.', next: 'No se reservó nada nuevo.' },
    too_many_places: {
      title: () => `Un mismo correo puede tomar hasta ${LIMITS.placesPerAddress} lugares en un evento`,
      next: 'No se reservó nada nuevo. Elija menos turnos o pida ayuda a los organizadores.',
    },
    shift_gone: { title: () => 'Este turno se canceló o ya terminó', next: 'No se cambió nada.' },
    correction_closed: {
      title: () => 'El correo ya no se puede cambiar desde aquí',
      next: 'No se cambió nada.',
    },
    too_many_emails: {
      title: () => 'Ya enviamos muchos mensajes a este correo',
      next: 'No se cambió nada. Inténtelo de nuevo en una hora.',
    },
  },

  lookup: {
    prompt: '¿Ya se inscribió?',
    address: 'El correo que usó',
    submit: 'Enviarme mis inscripciones',
    sentTitle: 'Revise su correo',
    sent: (email) => `Si ${email} tiene inscripciones en este evento, sus turnos y enlaces van en camino.`,
  },

  shift: {
    change: 'Cambiar',
    cancel: 'Cancelar',
    cancelled: 'Cancelado',
    over: 'Terminó',
    party: (name, places) => (places > 1 ? `Para ${name} (${places} personas)` : `Para ${name}`),
  },

  mine: {
    title: 'Sus inscripciones',
    signedUp: (name) => `Ya se inscribió, ${name}`,
    noneLeft: 'Ya no tiene turnos',
    addToCalendar: 'Agregar a mi calendario',
    onItsWayTo: 'Su confirmación va en camino a',
    writingTo: 'Le escribimos a',
    reminderOn: (day) => `Le enviaremos un recordatorio el ${day}.`,
    fixAddress: '¿Correo equivocado? Corríjalo',
    rightAddress: 'El correo correcto',
    sendThere: 'Enviar ahí mi confirmación',
    addressKept: 'No se cambió nada. Los organizadores pueden corregir el correo.',
    seeOpenSpots: 'Ver los turnos disponibles',
    back: 'Volver a mis inscripciones',
  },

  swap: {
    title: 'Cambie su turno',
    pick: 'Cambiarlo por',
    submit: 'Cambiar mi turno',
    kept: 'Usted conserva su turno.',
    nothingOpen: 'Por ahora no hay otro turno disponible.',
    done: 'Su turno se cambió',
  },

  cancel: {
    title: '¿Cancelar este turno?',
    submit: 'Cancelar este turno',
    keep: 'Conservar mi turno',
    tooLate: 'Este turno ya terminó',
    done: 'Su inscripción se canceló',
    thanks: 'Ya no está en este turno. Gracias por avisarnos.',
  },

  emails: {
    footer: (group, contact) =>
      `Recibe este mensaje porque se inscribió para ayudar a ${group}. ¿Tiene preguntas? Responda para escribirle a ${contact}.`,
    confirmation: {
      subject: 'Inscripción confirmada',
      thanks: (event) => `¡Gracias por ayudar en ${event}!`,
    },
    reminder: {
      subject: 'Recordatorio',
      heading: (day) => `Nos vemos el ${day}`,
      intro: (event) =>
        `Usted ayudará en ${event}. Si no puede venir, cancele para que otra persona tome su lugar.`,
    },
    change: {
      subject: 'Cambio',
      heading: (event) => `Un cambio en ${event}`,
      intro: 'Su inscripción sigue en pie. Si ya no le conviene, cámbiela o cancélela abajo.',
      before: 'Antes',
      after: 'Ahora',
      eventTime: 'Fecha y hora del evento',
      place: 'Lugar',
      noPlace: 'Por anunciar',
      yourShift: 'Su turno',
      yourShiftAt: (job) => `Su turno: ${job}`,
    },
    cancellation: {
      shiftSubject: 'Turno cancelado',
      shiftHeading: 'Su turno se canceló',
      eventSubject: 'Evento cancelado',
      eventHeading: (event) => `Se canceló ${event}`,
      because: {
        volunteer: (event) => `Usted canceló este turno en ${event}. Gracias por avisarnos.`,
        organizer: (event) => `Los organizadores de ${event} cancelaron su inscripción en este turno.`,
        spotDeleted: (event) => `Este turno en ${event} ya no hace falta. ¡Gracias por ofrecerse!`,
        eventDeleted: (event) =>
          `${event} no se llevará a cabo, así que no hace falta que venga. ¡Gracias por ofrecerse!`,
      },
    },
    mySignups: (event) => `Estos son los turnos de este correo en ${event}.`,
  },
};
