declare module 'moment/locale/it'
