import { Module } from '@nestjs/common';
import { DocumentNumbersService } from './document-numbers.service';
import { DocumentsController } from './documents.controller';

@Module({ controllers: [DocumentsController], providers: [DocumentNumbersService] })
export class DocumentsModule {}
