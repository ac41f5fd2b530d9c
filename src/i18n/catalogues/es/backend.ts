import type { Translation } from '../../keys';

export const backend: Translation<'backend'> = {
  unreachable: 'No se puede conectar con el servidor. Inténtalo de nuevo cuando tengas internet.',
  noServer: 'No hay ningún servidor configurado. Introduce su dirección en Ajustes.',
  redirected:
    'El servidor redirige a otra dirección. Introduce esa en Ajustes. En el wifi del puerto quizá debas iniciar sesión antes.',
  badAnswer:
    'No se pudo leer la respuesta del servidor. En el wifi del puerto quizá debas iniciar sesión antes.',
  forbidden: 'El servidor ha denegado el acceso. Consulta a quien lo administra.',
  tooLargeForProxy:
    'El servidor no admite un archivo de este tamaño. Prueba con uno más pequeño o pide a quien lo administra que suba el límite.',
  down: 'El servidor está fuera de servicio. Inténtalo más tarde.',
  refused:
    'El servidor no ha entendido la petición. Comprueba si hay una actualización de la aplicación.',
  busy: 'El servidor está ocupado. Inténtalo de nuevo en un minuto.',
  serverError: 'Algo ha fallado en el servidor. Inténtalo más tarde.',
  noStation: 'No hay ninguna estación de mareas a menos de %{distance}. Elige otro lugar.',
  unknownStation:
    'El servidor no conoce esta estación de mareas. Elige otra en el editor de rutas.',
  noForecast: 'No hay previsión para esta zona. Puedes importar un archivo GRIB.',
  notGrib: 'No es un archivo GRIB. Elige uno que termine en .grb o .grb2.',
  gribCut: 'El archivo GRIB está incompleto. Descárgalo de nuevo.',
  gribDamaged: 'El archivo GRIB está dañado. Descárgalo de nuevo.',
  gribNoWind: 'El archivo GRIB no contiene viento en superficie. Pide uno con viento a 10\u00a0m.',
  gribProjected:
    'El archivo GRIB tiene una malla proyectada. Pide uno con malla regular de latitud y longitud.',
  gribUnsupported:
    'El archivo GRIB usa una compresión que Alidade no puede leer. Prueba con otro proveedor.',
  gribTooLarge:
    'El archivo GRIB supera los %{size}\u00a0MB o es demasiado grande al descomprimirlo. Pide una zona menor o menos días.',
  gribOutsideArea: 'El archivo GRIB no tiene viento para esta zona.',
  address: {
    title: 'Dirección del servidor',
    field: 'Dirección',
    none: 'Sin dirección de servidor',
    enter: 'Introducir dirección',
    purpose:
      'Las mareas, el viento, la importación GRIB, la sincronización y las cartas adicionales vienen de un servidor de Alidade. Pide su dirección a quien lo administra.',
    hint: 'Por ejemplo, %{example}',
    check: 'Comprobar y guardar',
    saveAnyway: 'Guardar igualmente',
    found: 'El servidor responde. La dirección se ha guardado.',
    changed: 'Se ha cambiado la dirección del servidor.',
    reset: 'Usar la dirección predeterminada',
    remove: 'Quitar la dirección',
    invalid:
      'No es una dirección de servidor. Escribe un nombre o una dirección IP, con puerto si hace falta y sin contraseña.',
    silent:
      '%{address} no responde. Revisa la dirección, tu conexión y el certificado del servidor. Si no tienes conexión, puedes guardarla igualmente.',
    foreign:
      'Algo responde en %{address}, pero no es un servidor de Alidade. En el wifi del puerto quizá debas iniciar sesión antes.',
    unencrypted:
      'Esta conexión no está cifrada. Otros en la red pueden leer las posiciones y la clave de sincronización.',
    noCharts: 'Sin dirección de servidor no hay cartas del servidor.',
    plainHttp: {
      local:
        'iOS solo permite http sin cifrar en la red local. Escribe una dirección que empiece por https://.',
      loopback:
        'El navegador bloquea http sin cifrar en esta página segura. Escribe una dirección que empiece por https://.',
      none: 'Android no permite http sin cifrar. Escribe una dirección que empiece por https://.',
    },
  },
};
