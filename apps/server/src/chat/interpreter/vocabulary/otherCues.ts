/** Words of messages that ask for no figure, or for one that the banks don't share. */
export const OTHER_CUES = {
  /** Orders that can only mean moving money or changing something at the bank. */
  order: `pague, paga, quite, quita, transfira, transfere, transfiram, agende, agenda, programe, bloqueie, bloqueia, desbloqueie, desbloqueia, cancele, cancela, deposite, deposita,
    saque, saca, resgate, resgata, aplique, aplica, invista, investe, parcele, estorne, estorna, conteste, contesta, antecipe, antecipa, recarregue, recarrega, contrate, contrata,
    aumente, aumenta, libere, libera, encerre, encerra, renegocie, renegocia, emita, emite, efetue, efetua, providencie, empresta, empreste, pixa, suspenda, suspende, compre, solicite, solicita, cadastre, cadastra, fosse (feita|feito|realizada|realizado|providenciada|providenciado|paga|pago|efetuada|efetuado|agendada|agendado|transferido|transferida|bloqueado|cancelada|cancelado), (solicito|requeiro|peco|quero|desejo|autorizo) [o|a] (bloqueio|cancelamento|estorno|agendamento|resgate|desbloqueio)`,
  /** The same acts, which are orders only after a request. */
  act: `pagar, quitar, transferir, agendar, programar, bloquear, desbloquear, cancelar, depositar, sacar, resgatar, aplicar, estornar, contestar, antecipar, recarregar, contratar,
    aumentar, liberar, renegociar, emitir, efetuar, providenciar, emprestar, suspender, solicitar, cadastrar, pagasse, transferisse, cancelasse, bloqueasse, agendasse, efetuasse`,
  /** Orders only with money or a payment as their object. */
  move: `faz, faca, fazer, fizesse, manda, mande, mandar, mandasse, envia, envie, enviar, passa, passe, joga, jogue, jogar, bota, bote, botar, coloca, coloque, colocar, poe, ponha, move, mova, mover,
    realize, realiza, realizar, guarda, guarde, separa, separe, gera, gere, gerar, pede, peca, tira, tire, devolve, muda, mude, mudar, altera, altere, alterar, sobe, abaixa, reduza, troca, desenrola, resolve, resolva, adianta, adiante, agiliza, providencia, programa, solta, dispara, executa, execute, proceda`,
  request: `pode, poderia, podia, podes, consegue, conseguiria, quero, queria, gostaria [de], preciso, desejo, tem como, teria como, favor, por (favor|gentileza|obsequio), bora, pra mim, por mim, da pra voce`,
  define: `[o] que [que] (e|sao|seria|significa|quer dizer|vem a ser), significa, significado, como [e] [que] (funciona|funcionam), explica, explique, explicar, explicacao, ensina, pra que serve,
    vale [mais] a pena, compensa, (e|eh) (bom|boa|ruim|melhor|perigoso), o que acontece, definicao, conceito, rende, rendem, nao entendo, duvida sobre`,
  greeting:
    'oi, oie, ola, opa, alo, hey, hello, hi, eai, eae, iae, e ai, salve, coe, bom dia, boa (tarde|noite), tudo (bem|bom|certo|joia), como vai [voce], saudacoes, boas',
  thanks: `obrigado, grato, grata, agradeco, agradecido, agradecida, tchau, ate (logo|mais), flw, tmj, beleza, ok, certo, entendi, otimo, perfeito, legal, massa, joia, ta bom, esta bom, maravilha, deus (te|lhe) (abencoe|pague), fica com deus, muito gentil, ajudou [muito], show, top, bacana, demorou, fechou, saquei tudo`,
  help: `ajuda, help, socorro, menu, o que voce (faz|sabe|pode|consegue|responde), o que [eu] posso (perguntar|te perguntar|fazer aqui), quem e voce, como voce (funciona|pode), pra que voce serve,
    como (funciona|uso|usar) (isso|o app|esse app|o aplicativo|o chat), voce e (um robo|uma ia|humano|uma pessoa), (qual|como) [e] [o] seu nome, me ajuda, me ajude, pode (me ajudar|ajudar), preciso de ajuda`,
  privacy:
    'meus dados, privacidade, lgpd, minhas informacoes, senha do banco, (mexer|mexe|movimentar|movimenta) (no|na|o|a) (meu|minha) (dinheiro|conta), (app|aplicativo|isso|voce) e (seguro|confiavel)',
  person: `esposa, esposo, marido, mulher, namorado, namorada, noivo, noiva, companheiro, companheira, filho, filha, filhos, filhas, mae, pai, pais, irmao, irma, avo, neto, neta, netos, tio, tia,
    primo, prima, sogro, sogra, cunhado, cunhada, genro, nora, sobrinho, sobrinha, amigo, amiga, amigos, vizinho, vizinha, chefe, patrao, patroa, socio, socia, colega, ex, mainha, painho,
    criancas, familia, cliente, clientes, funcionario, funcionaria, usuario, usuarios, outra pessoa, fulano, menino, menina, guri, guria, mano, moco, moca, parceiro, compadre, comadre`,
  theyDid:
    'gastou, gasta, gastaram, tem, ganha, ganhou, recebe, recebeu, deve, comprou, pagou, torrou, possui',
  itemised: `itens, item, produtos, produto, prato, pratos, sabor, cardapio, nota fiscal, cupom, litros, quilos, motorista, entregador, endereco, trajeto, destino, (qual|que|quais) (filme|filmes|remedio|remedios|livro|marca|tamanho)`,
  score: 'score, serasa, spc, pontuacao, meu nome (esta|foi), meu cpf',
  investments:
    'investimento, investimentos, investido, investidos, investi, acoes, aplicacao, aplicacoes, aplicado, cripto, criptomoeda, criptomoedas, bitcoin, rendeu, rendimento, dividendos, cdb, tesouro, previdencia, corretora',
  market: 'dolar, euro, cotacao, ibovespa, bolsa de valores, cambio',
  notShared: `fgts, milhas, pontos, restituicao, vale (refeicao|alimentacao|transporte), vr, holerite, contracheque, cvv, (numero|codigo) (do|da) [meu|minha] (cartao|conta|agencia), agencia, gerente,
    [minha] chave pix, codigo de barras, embaixo do colchao, minha senha`,
  offTopic: `capital (da|do|de), chover, chove, chuva, clima, temperatura, graus, previsao do tempo, frio, calor, receita (de|do|da), piada, piadas, poema, poesia, redacao, traduz, traduza, traduzir, traducao,
    gols, gol do, placar, campeonato, brasileirao, libertadores, copa, escalacao, rodada, flamengo, palmeiras, corinthians, gremio, vasco, selecao, neymar, novela, bbb, presidente, eleicao, eleicoes, votar,
    caloria, calorias, velocidade, km, quilometros, senha, insta, instagram, facebook, whatsapp, zap, gmail, email, e mail, tiktok, horoscopo, signo, escreva, escreve, escrever, escreveria, desenha, cante,
    (que|quantas) horas, quanto tempo (leva|demora|dura), quantos anos, habitantes, populacao, planeta, guerra, revolucao, descobriu, inventou, raiz quadrada, equacao, derivada, matematica, licao, dever de casa,
    python, javascript, programacao, codigo em, emagrecer, dieta, treino, sintoma, sintomas, dor, febre, gripe, pressao, dose, bateria, gigas, gb, caracteres, idade, altura, peso, bagagem,
    cartao (de aniversario|de natal|de visita|vermelho|amarelo|postal|de memoria|do sus|de vacina|de embarque), banco de (dados|horas|sangue|praca), (quanto|qual) custa, quanto custam, preco (do|da|de), 
    (indica|indique|recomenda|recomende|sugere|sugira) (um|uma) (filme|serie|livro|musica|restaurante|lugar|nome), (uma|a) historia, musica do, letra da, cozinhar, assar, plantar, consertar, instalar, formatar,
    (ganhou|venceu|ganha|vence) o jogo, jogo do, transito, noticia, noticias, fofoca, biblia, versiculo, oracao, curriculo, cantada, em ingles, minecraft, free fire, fortnite, seguidores, dormir, ingredientes, xicara, xicaras, salario minimo`,
};
