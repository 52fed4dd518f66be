import { IsString } from 'class-validator';

export class ReceiptDto {
  @IsString()
  receipt!: string;
}
