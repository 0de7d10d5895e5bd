import { wordSet } from '../words.ts';

/** Common given names. A transfer to a name that starts with one is to a person, whatever the surname resembles. */
export const GIVEN_NAMES =
  wordSet(`adriana adriano alan alessandra alex alexandre alice aline amanda ana anderson andre
  andrea andreia angela antonia antonio aparecida arthur artur barbara beatriz benedito bernardo bianca bruna bruno caio
  camila carla carlos carolina caroline catarina cecilia celia cesar cicero clara claudia claudio cleber cristiane
  cristiano cristina daiane daniel daniela danilo davi david debora denise diego diogo douglas eder edna edson eduarda
  eduardo elaine eliane elias elisa emerson enzo erica everton fabiana fabio fabricio fatima felipe fernanda fernando
  flavia flavio francisca francisco gabriel gabriela geraldo gilberto giovana giovanna guilherme gustavo heitor helena
  henrique hugo iara igor isabel isabela isabella ivan ivone jaqueline jean jefferson jessica joana joao joaquim jonas
  jorge jose josefa julia juliana juliano julio karina kelly lais larissa laura leandro leonardo leticia livia lorena
  luana lucas lucia luciana luciano luis luisa luiz luiza luzia manoel manuel manuela marcela marcelo marcia marcio marco
  marcos maria mariana marina mario marisa marlene marta mateus matheus mauricio mauro max melissa michele miguel milena monica
  murilo natalia nelson nicolas osvaldo otavio pamela patricia paula paulo pedro priscila rafael rafaela raimunda
  raimundo raquel regina reginaldo renan renata renato ricardo rita roberta roberto robson rodrigo rogerio ronaldo rosa
  rosana rosangela sabrina samuel sandra sara sebastiao sergio silvia simone sofia sonia sueli tais tania tatiana
  tatiane teresa tereza terezinha thais thiago tiago valeria vanessa vera victor vinicius vitor vitoria viviane wagner
  wellington wesley william wilson yasmin`);
