export * from '../../../contract/mercator';
