import type { Translation } from '../../keys';

export const backend: Translation<'backend'> = {
  unreachable: 'No se puede conectar con el servidor. Inténtalo de nuevo cuando tengas internet.',
  noServer: 'Esta versión de la aplicación no tiene dirección de servidor.',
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
};
