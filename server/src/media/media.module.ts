import { Module } from '@nestjs/common';
import { MediaStore } from './media-store';
import { MediaController } from './media.controller';

@Module({ controllers: [MediaController], providers: [MediaStore], exports: [MediaStore] })
export class MediaModule {}
