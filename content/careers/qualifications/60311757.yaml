number: 603/1175/7
title: City & Guilds Level 2 Technical Certificate in Forestry & Arboriculture
body: City & Guilds Limited
level: "2"
sector: 3
